export default {
  notSaved: 'Not saved',
  notSavedAdvice:
    "The phone's storage may be full. Keep Shelftally open and export the count or free some space. Saving resumes by itself; do not scan again.",
} as const;
