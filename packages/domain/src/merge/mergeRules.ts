/** How the fields of one kind of object merge. A field that is not listed merges as one value. */
export interface MergeRule {
  /** The field that identifies the object within its array. Defaults to `id`. */
  keyField?: string;
  /** Fields that only make sense together, and so merge as one value. */
  fieldGroup?: readonly string[];
  /** Arrays of strings that merge as sets. */
  setFields?: readonly string[];
  /** Fields that no user enters. A difference in one is neither an edit nor a conflict. */
  generatedFields?: readonly string[];
  nestedObjects?: Readonly<Record<string, MergeRule>>;
  childArrays?: Readonly<Record<string, MergeRule>>;
}

export const CASE_MERGE_RULE: MergeRule = {
  fieldGroup: ['lat', 'lng', 'pinSource'],
  setFields: ['hazardTypes', 'vulnerabilities'],
};

export const SURVEY_MERGE_RULE: MergeRule = {
  nestedObjects: {
    context: {},
    conclusion: {setFields: ['causes'], childArrays: {workItems: {}}},
  },
  childArrays: {
    propertyChecks: {setFields: ['photoIds']},
    rooms: {
      childArrays: {
        observations: {fieldGroup: ['areaM2', 'widthM', 'heightM'], setFields: ['photoIds']},
      },
    },
    readings: {
      setFields: ['photoIds'],
      generatedFields: ['dewPointC', 'surfaceRhPct', 'fRsi', 'fRsiMin', 'pass'],
    },
    moistureReadings: {fieldGroup: ['mode', 'value']},
    instruments: {},
    fabricElements: {
      generatedFields: ['uValue'],
      childArrays: {layers: {fieldGroup: ['material', 'thicknessMm', 'lambda', 'resistance']}},
    },
    hazardScores: {
      keyField: 'hazard',
      fieldGroup: ['outcomeSpread', 'mostLikelyHarmClass'],
      generatedFields: ['id', 'score', 'band', 'band2026'],
    },
    radonMeasurements: {},
    airQualityMeasurements: {fieldGroup: ['pollutant', 'concentration']},
    asbestosMaterials: {setFields: ['photoIds']},
    roomTemperatures: {keyField: 'roomId'},
    photos: {childArrays: {markup: {fieldGroup: ['type', 'x1', 'y1', 'x2', 'y2']}}},
  },
};
