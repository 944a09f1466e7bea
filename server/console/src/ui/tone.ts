/** A status colour. Red is overdue or failed, amber is due soon, and green is on track. */
export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';
