.count {
  font: var(--font-title);
}

.sampleName {
  font-weight: 600;
}

.sampleValue {
  white-space: pre-line;
}
