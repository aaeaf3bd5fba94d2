/** What a student calls one record of each table. */
export const NOUNS = {
    years: "year",
    semesters: "semester",
    settings: "set of settings",
    subjects: "subject",
    categories: "category",
    assessments: "assessment",
    plans: "study plan",
    sessions: "study session",
    notes: "note",
    references: "reference",
};
