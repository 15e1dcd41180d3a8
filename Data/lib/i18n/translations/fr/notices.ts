export default {
  notSaved: 'Non enregistré',
  notSavedAdvice:
    'Le stockage du téléphone est peut-être plein. Gardez Shelftally ouvert et exportez le comptage ou libérez de l’espace. L’enregistrement reprend tout seul\u00a0; ne rescannez pas.',
};
