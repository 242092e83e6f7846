import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { FormField } from '../../../../components/FormField';
import { FormTextField } from '../../../../components/FormTextField';
import { Grid } from '../../../../components/Grid';
import { IconTile } from '../../../../components/IconTile';
import { IconWell } from '../../../../components/IconWell';
import { Column } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { Toggle } from '../../../../components/Toggle';
import { MAX_LABEL_LENGTH, type FieldFormValues } from '../../../../domain/moduleForm';
import { SPACING } from '../../../../theme/tokens';
import { findNameError } from '../../formErrors';
import { FIELD_KINDS } from '../fieldKinds';

/** The narrowest window in which four tiles fit in a row. */
const FOUR_COLUMN_WIDTH = 388;

interface FieldSettingsCardProps {
  control: Control<FieldFormValues>;
  isKindLocked: boolean;
}

export function FieldSettingsCard({ control, isKindLocked }: FieldSettingsCardProps): ReactNode {
  const columnCount = useWindowDimensions().width < FOUR_COLUMN_WIDTH ? 3 : 4;
  const { value: selectedKind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: isRequired, onChange: setIsRequired } = useController({
    control,
    name: 'required',
  }).field;
  return (
    <Card style={{ paddingBottom: 4 }}>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="What operators are asked"
        returnKeyType="done"
        findError={(label) => findNameError(label, MAX_LABEL_LENGTH, 'label')}
      />
      <Column>
        <FormField label="Kind">
          {isKindLocked ? (
            <ListRow
              leading={<IconWell icon={FIELD_KINDS[selectedKind].icon} />}
              title={FIELD_KINDS[selectedKind].name}
              subtitle="A saved field keeps its kind. For another kind, add a new field."
            />
          ) : (
            <View role="radiogroup" aria-label="Kind">
              <Grid columnCount={columnCount} gap={SPACING.small}>
                {Object.values(FIELD_KINDS).map(({ kind, name, icon }) => (
                  <IconTile
                    key={kind}
                    label={name}
                    icon={icon}
                    isSelected={kind === selectedKind}
                    onPress={() => setKind(kind)}
                  />
                ))}
              </Grid>
            </View>
          )}
        </FormField>
        <ListRow
          title="Required"
          trailing={<Toggle label="Required" isOn={isRequired} onChange={setIsRequired} />}
        />
      </Column>
    </Card>
  );
}
