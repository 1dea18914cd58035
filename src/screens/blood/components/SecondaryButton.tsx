import {
  ActionButton,
  type ActionButtonProps,
} from '../../../components/ActionButton';

/** The low-emphasis action beneath a footer's main button. */
export function SecondaryButton(props: ActionButtonProps) {
  return (
    <ActionButton variant="ghost" tone="neutral" size="small" {...props} />
  );
}
