const VALUE_PATTERN = /Value \d+/g;

function extractValues(content: unknown): string[] {
  return JSON.stringify(content).match(VALUE_PATTERN) ?? [];
}

/**
 * The model. Every value that a user types is unique. It must end up on the server, in a record or
 * in the audit log, unless a user who could see it replaced or deleted it.
 */
export function createLedger() {
  const requiredValues = new Set<string>();
  let valueCount = 0;

  const createValue = () => `Value ${++valueCount}`;

  function recordChange(before: unknown, after: unknown): void {
    const valuesBefore = extractValues(before);
    const valuesAfter = extractValues(after);
    valuesAfter
      .filter(value => !valuesBefore.includes(value))
      .forEach(value => requiredValues.add(value));
    valuesBefore
      .filter(value => !valuesAfter.includes(value))
      .forEach(value => requiredValues.delete(value));
  }

  return {
    createValue,
    recordChange,
    /** Creates a value that the caller is about to save without replacing any other. */
    saveValue(): string {
      const value = createValue();
      requiredValues.add(value);
      return value;
    },
    trackEdit<Content>(edit: (content: Content) => Content) {
      return (before: Content): Content => {
        const after = edit(before);
        recordChange(before, after);
        return after;
      };
    },
    listLostValues(serverContent: unknown): string[] {
      const serverValues = new Set(extractValues(serverContent));
      return [...requiredValues].filter(value => !serverValues.has(value));
    },
  };
}
