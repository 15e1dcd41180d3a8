export default {
  notSaved: 'Não foi salvo',
  notSavedAdvice:
    'O armazenamento do celular pode estar cheio. Mantenha o Shelftally aberto e exporte a contagem ou libere espaço. O app volta a salvar sozinho; não repita a leitura.',
};
