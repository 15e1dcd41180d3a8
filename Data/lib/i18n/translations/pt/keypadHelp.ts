export default {
  title: 'Ajuda do teclado',
  intro: {
    title: 'Digite as teclas e pressione Enter',
    message:
      'Funcionam em Inventário, em um teclado numérico com Num Lock ativado ou no teclado do botão Ler.',
  },
  quantities: {
    header: 'Quantidades',
    footer:
      'A multiplicação vem primeiro. Uma subtração curta como 24-3 também funciona, mas uma longa como 500-120 é lida como código.',
    number: 'A quantidade, quando é pedida ou com “Item anterior” ativado',
    expression: '12 fileiras de 8 mais 3 são 99',
    fraction:
      'Um peso ou parte de uma unidade, com quantidades decimais ativadas',
    add: 'Adiciona outro lançamento de 5 ao último item',
  },
  corrections: {
    header: 'Correções',
    footer:
      'Após um código recusado, uma edição ou uma troca de área ou seção, estas teclas são recusadas até o próximo item ser contado.',
    setQuantity: 'Altera para 24 a quantidade do último lançamento',
    setPrice: 'Dá este preço ao item desconhecido do último lançamento',
    remove: 'Remove o último lançamento',
    restore: 'Restaura o lançamento recém-removido',
  },
  prices: {
    header: 'Contagem por preço',
    footer:
      'Códigos de barras continuam contando como itens. Dê nome aos departamentos em Ajustes.',
    start: 'Inicia a contagem por preço no departamento 5',
    line: '24 unidades a este preço. A quantidade pode ser um cálculo',
    priceAlone: 'Usa este preço e pede a quantidade',
    stop: 'Encerra a contagem por preço',
  },
  sections: {
    header: 'Seções',
    footer: 'Ler uma etiqueta com um código como /A1/S1 leva à seção dela.',
    next: 'Próxima seção: de S9 para S10, de 0104 para 0105',
    goTo: 'Vai para a área 2, seção 205',
  },
  prompts: {
    header: 'Perguntas',
    footer:
      '“Quantidade ou item?” aparece quando um número como 4011 pode ser uma quantidade ou um código de hortifrúti.',
    cancel:
      'Cancela a pergunta aberta, ou o produto recém-lido em Conferir etiquetas',
    answerQuantity: 'Responde “quantidade” a “Quantidade ou item?”',
    answerItem: 'Responde “item” a “Quantidade ou item?”',
  },
};
