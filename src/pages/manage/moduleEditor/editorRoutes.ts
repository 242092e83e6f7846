import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Field } from '../../../api/generatedApi';
import type { ModuleValues } from '../../../domain/moduleForm';

export type EditorParamList = {
  ModuleForm: undefined;
  /** Without `field`, the screen adds one. */
  FieldForm: { field?: Field };
  ModulePreview: ModuleValues;
};

export type EditorScreenProps<Name extends keyof EditorParamList> = NativeStackScreenProps<
  EditorParamList,
  Name
>;
