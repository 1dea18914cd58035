import { Button, type ButtonProps, Tooltip } from '@mantine/core';
import type { Ref } from 'react';

interface GuardedButtonProps extends ButtonProps {
  /** Disables the button when set. */
  disabledReason?: string | false;
  onClick: () => void;
  ref?: Ref<HTMLButtonElement>;
}

/** While disabled it stays focusable, and displays the reason on hover, focus and touch. */
export function GuardedButton({
  disabledReason,
  onClick,
  ...buttonProps
}: GuardedButtonProps) {
  const isDisabled = Boolean(disabledReason);

  return (
    <Tooltip
      label={disabledReason}
      disabled={!isDisabled}
      position="bottom"
      multiline
      maw={280}
    >
      <Button
        {...buttonProps}
        aria-disabled={isDisabled}
        data-disabled={isDisabled}
        onClick={isDisabled ? undefined : onClick}
      />
    </Tooltip>
  );
}
