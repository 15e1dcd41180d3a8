export default {
  notSaved: 'Nicht gespeichert',
  notSavedAdvice:
    'Der Speicher ist womöglich voll. Lassen Sie Shelftally offen und exportieren Sie die Zählung oder geben Sie Platz frei. Gespeichert wird dann von selbst; scannen Sie nicht erneut.',
};
