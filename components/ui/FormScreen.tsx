import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Screen } from './Screen';

export interface FormScreenProps<Input> {
  title: string;
  headerAction?: ReactNode;
  submitLabel: string;
  /** What to submit, or null while a field is invalid. */
  input: NoInfer<Input> | null;
  /** Give it `meta: { showsErrorInline: true }`, because its error is shown above the button. */
  mutation: { mutate: (input: Input) => void; isPending: boolean; isSuccess: boolean; error: unknown };
  /** `showsErrors` becomes true with the first attempt to submit. */
  children: (showsErrors: boolean) => ReactNode;
}

/** A screen of fields with its submit button above the keyboard. */
export function FormScreen<Input>({
  submitLabel,
  input,
  mutation,
  children,
  ...screenProps
}: FormScreenProps<Input>): ReactNode {
  const [showsErrors, setShowsErrors] = useState(false);

  function submitForm(): void {
    setShowsErrors(true);
    if (input !== null) mutation.mutate(input);
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} onRetry={submitForm} />
      <Button
        label={submitLabel}
        icon="checkmark"
        isLoading={mutation.isPending || mutation.isSuccess}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      {children(showsErrors)}
    </Screen>
  );
}
