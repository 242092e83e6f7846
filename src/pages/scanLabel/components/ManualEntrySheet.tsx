import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { parseScan, type Scan } from '../../../domain/barcode/parseScan';
import { findReferenceError } from '../../../domain/reportForm';

interface ManualEntrySheetProps {
  onEnter(scan: Scan): void;
  onClose(): void;
}

function findCodeError(code: string): string | undefined {
  const scan = parseScan(code);
  return scan.text ? findReferenceError(scan) : 'Type the number on the label';
}

export function ManualEntrySheet({ onEnter, onClose }: ManualEntrySheetProps): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => onEnter(parseScan(code)));
  return (
    <Sheet title="Type the reference" onClose={onClose}>
      <FormTextField
        control={control}
        name="code"
        label="Order, lot or pallet number"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        findError={findCodeError}
        onSubmitEditing={submitForm}
      />
      <Button label="Continue" onPress={submitForm} />
    </Sheet>
  );
}
