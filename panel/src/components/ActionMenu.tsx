import { isolateText } from '@damla/common/bidi';
import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionMenuProps {
  /** The name of the row or page that the actions apply to. */
  itemName: string;
  actions: MenuAction[];
  /** `default` has a border, for use beside buttons. */
  variant?: 'subtle' | 'default';
  isLoading?: boolean;
}

export function ActionMenu({
  itemName,
  actions,
  variant = 'subtle',
  isLoading,
}: ActionMenuProps) {
  const { t } = useTranslation('components');
  const visibleActions = actions.filter(action => !action.isHidden);

  if (visibleActions.length === 0) {
    return null;
  }
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          variant={variant}
          display="flex"
          loading={isLoading}
          aria-label={t('actionsFor', { name: isolateText(itemName) })}
        >
          <Ellipsis />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {visibleActions.map(
          ({ label, icon: Icon, onSelect, isDestructive }) => (
            <Menu.Item
              key={label}
              leftSection={<Icon />}
              c={isDestructive ? 'danger' : undefined}
              onClick={onSelect}
            >
              {label}
            </Menu.Item>
          ),
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
