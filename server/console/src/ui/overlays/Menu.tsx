import * as DropdownMenu from '@radix-ui/react-dropdown-menu';
import {clsx} from 'clsx';
import {type ReactElement, type ReactNode, useRef} from 'react';
import type {IconType} from 'react-icons';
import styles from './Menu.module.css';

export interface MenuItem {
  label: string;
  icon: IconType;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuProps {
  /** A `Button` or an `IconButton`. */
  trigger: ReactElement;
  header?: ReactNode;
  items: readonly MenuItem[];
}

export function Menu({trigger, header, items}: MenuProps) {
  const selectedItemRef = useRef<MenuItem>(null);

  // Runs as focus returns to the trigger, so a dialog that the item opens restores focus there.
  function runSelectedItem() {
    selectedItemRef.current?.onSelect();
    selectedItemRef.current = null;
  }

  // A modal menu injects a style element, which the Content Security Policy blocks.
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          className={styles.menu}
          align="end"
          sideOffset={4}
          collisionPadding={8}
          onCloseAutoFocus={runSelectedItem}>
          {header && <DropdownMenu.Label className={styles.header}>{header}</DropdownMenu.Label>}
          {items.map(item => (
            <DropdownMenu.Item
              key={item.label}
              className={clsx(styles.item, item.isDestructive && styles.destructive)}
              onSelect={() => {
                selectedItemRef.current = item;
              }}>
              <item.icon size={18} />
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
