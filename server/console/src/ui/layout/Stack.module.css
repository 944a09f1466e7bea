.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}

.grid {
  display: grid;
}
