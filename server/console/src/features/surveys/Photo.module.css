.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(190px, 45%), 1fr));
  gap: var(--space-lg) var(--space-md);
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  text-align: start;
}

.tile:hover img {
  opacity: 0.88;
}

.frame {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  max-height: 58dvh;
  aspect-ratio: 4 / 3;
  overflow: clip;
  border-radius: var(--radius-control);
  background: var(--color-neutral-fill);
  text-align: center;
}

.frame > :is(img, svg) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* Markup is drawn on a photo, so its colours do not follow the page's colour scheme. */
.markup {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.outline {
  stroke: rgb(0 0 0 / 65%);
}

.stroke {
  stroke: #fec84b;
}
