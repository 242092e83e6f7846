import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { FormField } from '../../../../components/FormField';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { ModuleIcon } from '../../../../components/ModuleIcon';
import { TextBox } from '../../../../components/TextBox';
import { Toggle } from '../../../../components/Toggle';
import { Touchable } from '../../../../components/Touchable';
import type { ModuleValues } from '../../../../domain/moduleForm';
import { RADIUS, SIZE, SPACING } from '../../../../theme/tokens';
import { defineStyles, useTheme } from '../../../../theme/useTheme';

interface ModuleSettingsCardProps {
  values: ModuleValues;
  nameError: string | undefined;
  onChange(changes: Partial<ModuleValues>): void;
  onPickIcon(): void;
}

export function ModuleSettingsCard({
  values,
  nameError,
  onChange,
  onPickIcon,
}: ModuleSettingsCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <FormField label="Icon and name" error={nameError}>
        <Row>
          <Touchable aria-label="Change icon" onPress={onPickIcon}>
            <ModuleIcon iconKey={values.icon} size={SIZE.control} />
            <View style={styles.editMark}>
              <Icon icon={Edit2} color={colors.onNeutral} size={11} isBold />
            </View>
          </Touchable>
          <TextBox
            label="Module name"
            placeholder="Module name"
            value={values.name}
            isInvalid={Boolean(nameError)}
            returnKeyType="done"
            boxStyle={styles.name}
            onChangeText={(name) => onChange({ name })}
          />
        </Row>
      </FormField>
      <ListRow
        title="Active"
        subtitle={values.active ? 'Operators see it on Home' : 'Hidden from operators'}
        trailing={
          <Toggle label="Active" isOn={values.active} onChange={(active) => onChange({ active })} />
        }
      />
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { gap: 2, paddingBottom: 4 },
  name: { flex: 1 },
  editMark: {
    position: 'absolute',
    right: -SPACING.small / 2,
    bottom: -SPACING.small / 2,
    padding: 4,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.neutral,
  },
}));
