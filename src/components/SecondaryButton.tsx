import { ActionButton, type ActionButtonProps } from './ActionButton';

/** A low-emphasis action, such as the one beneath a footer's main button. */
export function SecondaryButton(props: ActionButtonProps) {
  return (
    <ActionButton variant="ghost" tone="neutral" size="small" {...props} />
  );
}
