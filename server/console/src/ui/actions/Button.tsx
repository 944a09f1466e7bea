import {clsx} from 'clsx';
import type {ComponentProps} from 'react';
import type {IconType} from 'react-icons';
import {Link, type LinkProps} from 'react-router';
import {Spinner} from '../feedback/Spinner';
import styles from './Button.module.css';

interface Appearance {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  size?: 'regular' | 'small';
  icon?: IconType;
}

interface ButtonProps extends Appearance, ComponentProps<'button'> {
  isLoading?: boolean;
}

function getClassName({variant = 'secondary', size}: Appearance): string {
  return clsx(styles.button, styles[variant], size === 'small' && styles.small);
}

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  // A loading button uses `aria-disabled`, because `disabled` would drop the keyboard focus.
  return (
    <button
      type="button"
      className={getClassName({variant, size})}
      aria-disabled={isLoading}
      onClick={isLoading ? event => event.preventDefault() : onClick}
      {...buttonProps}>
      {isLoading ? <Spinner /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant,
  size,
  icon: Icon,
  children,
  ...linkProps
}: Appearance & LinkProps) {
  return (
    <Link className={getClassName({variant, size})} {...linkProps}>
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
}

export function IconButton({icon: Icon, label, className, ...buttonProps}: IconButtonProps) {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles.iconOnly, className)}
      aria-label={label}
      title={label}
      {...buttonProps}>
      <Icon size={20} />
    </button>
  );
}
