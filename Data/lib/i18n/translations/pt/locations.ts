export default {
  area: {
    changedFirst: 'A área mudou nesse intervalo',
    exceedsAsc: 'A área {{name}} não caberá em um arquivo ASC',
    isItemCode: 'A área agora é {{name}}, que também é o código de um item',
    mayBeProduct:
      'A área agora é {{name}}. Se era um produto, corrija a área e leia o produto de novo.',
    productScanned: 'Um produto foi lido no campo Área',
    required: 'A área é obrigatória',
    tooLong: 'A área pode ter até {{maxLength}} caracteres',
  },
  section: {
    changedFirst: 'A seção mudou nesse intervalo',
    exceedsAsc: 'A seção {{name}} não caberá em um arquivo ASC',
    isItemCode: 'A seção agora é {{name}}, que também é o código de um item',
    mayBeProduct:
      'A seção agora é {{name}}. Se era um produto, corrija a seção e leia o produto de novo.',
    productScanned: 'Um produto foi lido no campo Seção',
    required: 'A seção é obrigatória',
    tooLong: 'A seção pode ter até {{maxLength}} caracteres',
  },
  countedByOther: '{{deviceName}} já contou {{location}}',
  hasEntries: '{{location}} já tem lançamentos',
  invalidTag: 'Para ir a uma seção, digite a área e a seção, como /2/205',
  isNextSection:
    '{{code}} foi lido como item, mas também é o nome da próxima seção',
  noNextSection:
    'A seção {{name}} não tem número seguinte. Digite a próxima seção.',
  notInPlan: '{{location}} não está no plano',
  notName: '{{text}} não é um nome. Digite de novo.',
};
