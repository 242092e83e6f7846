import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../../routes/paramLists';
import type { EditorParamList } from './editorRoutes';
import { FieldFormScreen } from './FieldFormScreen';
import { ModuleFormScreen } from './ModuleFormScreen';
import { ModulePreviewScreen } from './ModulePreviewScreen';
import { useModuleDraft } from './useModuleDraft';

const Stack = createNativeStackNavigator<EditorParamList>();

/** The screens that edit one module. They share its draft, which ends with this stack. */
export function ModuleEditorStack({ route }: StackScreenProps<'ModuleEditor'>): ReactNode {
  const draft = useModuleDraft(route.params);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ModuleForm">
        {(props) => <ModuleFormScreen {...props} draft={draft} />}
      </Stack.Screen>
      <Stack.Screen name="FieldForm">
        {(props) => <FieldFormScreen {...props} draft={draft} />}
      </Stack.Screen>
      <Stack.Screen name="ModulePreview" component={ModulePreviewScreen} />
    </Stack.Navigator>
  );
}
