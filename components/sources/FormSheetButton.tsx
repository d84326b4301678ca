import { type ReactNode, useState } from 'react';
import { BottomSheet, Button, FieldError } from '@/components/ui';

interface FormSheetButtonProps {
  label: string;
  title: string;
  submitLabel: string;
  serverError: string | undefined;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A button that opens a form in a sheet. The caller holds the form, so dismissing the sheet keeps what was typed. */
export function FormSheetButton({
  label,
  title,
  submitLabel,
  serverError,
  isSubmitting,
  onSubmit,
  children,
}: FormSheetButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} icon="plus" size="large" onPress={() => setIsOpen(true)} />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onDismiss={() => setIsOpen(false)}
        footer={
          <>
            <FieldError message={serverError} />
            <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={onSubmit} />
          </>
        }
      >
        {children}
      </BottomSheet>
    </>
  );
}
