export default {
  notSaved: 'No se guardó',
  notSavedAdvice:
    'Puede que el teléfono no tenga espacio. Deje Shelftally abierto y exporte el conteo o libere espacio. El guardado se reanuda solo; no vuelva a escanear.',
};
