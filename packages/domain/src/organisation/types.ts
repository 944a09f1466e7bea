export const ROLE_LABELS = {
  surveyor: 'Surveyor',
  lead: 'Compliance lead',
  admin: 'Administrator',
} as const;
export type Role = keyof typeof ROLE_LABELS;

export const SAFETY_WORK_TRIGGER_LABELS = {
  investigation: 'Completed investigation',
  summary: 'Written summary',
} as const;
export type SafetyWorkTrigger = keyof typeof SAFETY_WORK_TRIGGER_LABELS;

export interface ClockDefaults {
  investigateDays: number;
  summaryDays: number;
  safetyWorkDays: number;
  emergencyHours: number;
  safetyWorkTrigger: SafetyWorkTrigger;
}

/** The periods in SI 2025/1042. A new organisation starts with them. */
export const STATUTORY_CLOCK_DEFAULTS: ClockDefaults = {
  investigateDays: 10,
  summaryDays: 3,
  safetyWorkDays: 5,
  emergencyHours: 24,
  safetyWorkTrigger: 'investigation',
};
