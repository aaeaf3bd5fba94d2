let count = 0;

/** What the store gives an edit, at 10:00 on `day`. */
export const contextOn = (day) => ({newId: () => `new${++count}`, now: new Date(`${day}T10:00`)});
