.avatar,
.badge,
.iconTile {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  background: var(--tone-fill);
  color: var(--tone);
}

.badge {
  gap: 5px;
  max-width: 100%;
  padding: var(--space-xs) 10px;
  border-radius: 13px;
  font: var(--font-label);
  vertical-align: middle;
}

.iconTile {
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
}

.avatar {
  justify-content: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font: var(--font-label);
  text-transform: uppercase;
}
