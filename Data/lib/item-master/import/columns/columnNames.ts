import { MASTER_FIELDS, type MasterField } from '../importOptions';

export type NamedField = Exclude<MasterField, 'fallbackCode'>;
export const NAMED_FIELDS = MASTER_FIELDS.filter(
  field => field !== 'fallbackCode',
);

export interface ColumnMatch {
  field: NamedField;
  /** Among the columns of one field, the lowest rank is preferred. */
  rank: number;
  /** The name only resembles the field's, as "Wholesale price" does. */
  isExcluded: boolean;
  /** Only one word of the name is known, as in "State Bottle Retail". */
  isPartial: boolean;
}

interface NameRule {
  field: NamedField;
  /** In order of preference. */
  patterns: RegExp[];
  exclusion?: RegExp;
  /** Matches one word of a name that no pattern matches. */
  keyword?: RegExp;
}

const MAX_NAME_LENGTH = 60;

/** A word that gives a keyword another meaning: "Old price", "Trade price", "Days of stock". */
const QUALIFIER_PATTERN =
  /^(min|max|old|prev|last|orig|avg|average|ext|total|low|opening|ini[ct]ial|ideal|optim|safety|(re)?order|out|new|tax|value|margin|markup|(per|days?|weeks?|is|has)$|manage|trade|dealer|distribut|landed|invoice|competit|pack|offer|ship|vendor|supplier|manufact|brand|store|location|option|attribute|variation|modifier|image|file|download|meta|colou?r|currency|country)/;

/** Loyverse's names for the base item. */
export const COMPONENT_NAME_PATTERN =
  /^skuofincludeditem$|^(ref|sku)(del|do|du)(componente|composant)$/;

// Patterns match the result of normalizeColumnName. The first matching rule
// wins, so cost precedes price: "Cost price" is never a price.
const NAME_RULES: NameRule[] = [
  {
    field: 'baseItem',
    patterns: [
      COMPONENT_NAME_PATTERN,
      /^(base|single)(item|product|article)?(sku|barcode|upc|code|item)$|^basisartikel$/,
      /^(articulo|artigo|article|producto|produto|produit)(de)?base$/,
    ],
  },
  {
    field: 'packSize',
    patterns: [
      /^quantityofincludeditem$|^(cantidad|quantidade|quantite)(del|do|du)(componente|composant)$/,
      /^(pack|case|carton)(size|qty|quantity)$|^unitsper(pack|case|carton|box)$|^casepack$/,
      /^(packungsmenge|vpe|colisage|unidadespor(caja|caixa|paquete|pacote)|入数)$/,
    ],
  },
  {
    field: 'unit',
    patterns: [
      /^(base|sales|stock)?(unit|uom|unitofmeasure)$|^(mengen)?einheit$|^単位$/,
      /^(unidade?|unite)(de)?(medida|mesure)?$/,
    ],
  },
  {
    field: 'cost',
    patterns: [
      /^(default|unit|defaultunit|item)?cost(price|peritem|perunit)?$/,
      /cost(?!a|co|um)|custo(?!m)|^cout/,
      /einkauf|einstand|kostenpreis|^(preis|netto|letzter)*ek(preis|netto|brutto|eur)*$/,
      /(purchase|purchasing|buy|buying|supply|supplier|vendor)(unit)?(price|rate)/,
      /^price(buy|purchase|paid|supplier|vendor)/,
      /^(prix|precio|preco|valor|p).*(achat|revient|compra)|^paht$/,
      /原価$|^(原単価|仕入単価|仕入価格)/,
      // Odoo's technical name for the cost.
      /^standardprice$/,
    ],
    exclusion:
      /total|extended|account|method|cent(er|re|ro|s?$)|shipping|date|qty|quantity|code$|currency|percent|value|margin|markup/,
  },
  {
    field: 'price',
    patterns: [
      /^(unit)?(retail|regular|normal|selling|sell|shelf)(unit)?(price)?$|^price(retail|sell)/,
      /^(pvp|vkbrutto|bruttovk|bruttopreis)$|^(prix|pv|pu).*ttc|preis.*brutto/,
      /^(retail|selling|sales?)?(price|precio|preco|preis)(in[ck]|taxinc|co[nm]iva)/,
      /^税込(販売価格|売価|価格|単価)$|^(販売価格|売価|価格|(商品|販売)?単価)税込$/,
      /^(variant|item|product|current|sales|salesunit)?price(rate)?([a-z]{0,2}(usd|eur|gbp|cad|aud|chf))?$/,
      /^(precio|preco|prix|valor|vlr?|pr?)(de|al)?(venta|venda|vente|publico|varejo)|^(verkaufspreis|ladenpreis|vk)/,
      /^(precio|preco|prix|preis|prezzo|prijs)(eur|chf|r)?$|^(販売価格|売価|価格)(税抜)?$/,
      /^(retail|regular|selling|sell|sales|public|list)price/,
      /^(unitprice|einzelpreis|stuckpreis|valor|valorunitario|rate|tarif|pv|pu)$|^(商品|販売)?単価(税抜)?$/,
      // One rank, so that Loyverse's default price and a store's price are compared.
      /^(price|precio|preco|prix|preis|pvp|defaultprice)/,
      /^(saleprice|msrp|rrp|srp|mrp|uvp)$|^wholesale/,
    ],
    exclusion:
      /cents?$|centavos|medio|case|caja|caixa|wholesale|mayor|atacado|promo|oferta|discount|special|compare|total|anterior|fournisseur|proveedor|fornecedor|(units|qty|quantity|code)$|^(price|preis)(lookup|margin|type|unit|code|level|group|list|id|date|method|change|include[sd]|per(?!unit|item)|old|min|max|einheit|gruppe)/,
    keyword: /^(price|retail|precio|preco|prix|preis|pvp)$/,
  },
  {
    field: 'onHand',
    patterns: [
      /onhand|^(qoh|soh|currentquantity|variantinventoryqty)/,
      /^(in|en|current)?stock(qty|quantity|level|actual|atual)?$/,
      /^(existencias?|estoque(atual)?|(lager|ist|waren)?bestand|inventario|quantiteenstock|在庫数?)$|^eninventario/,
      /^(qty|quantity|cantidad|quantidade|qtde?|quantite|qte|menge)$/,
      /^(instock|inventory|available(qty|quantity|stock))|^(qty|quantity)(instock|available)/,
    ],
    // In Square's and Loyverse's names, the store's name follows: "Value Mart".
    exclusion:
      /^(?!currentquantity|instock(?!value$)).*(value|valor|valeur|wert|retail|price|precio|account|asset|track|policy|date|alert|reorder|(inventory|stock)(id|code|number|bin|status|min|max))/,
    keyword: /^(stock|existencias?|estoque|bestand)$/,
  },
  {
    field: 'department',
    patterns: [
      /^(department|dept|departamento|depto|departement|rayon|abteilung|warengruppe)(name|description)?$|^部門名?$/,
      /^(product|item|reporting|pos|produkt)?(category|categories|categorias?|categorie|kategorie)(name|1)?$/,
      /^(department|dept|categor|warengruppe)/,
      /^(familia|famille|secao|seccion|grupo|rubro|(item|product)?group|artikelgruppe)$/,
    ],
    exclusion: /tax/,
    keyword: /^(department|category|departamento|categoria)$/,
  },
  {
    field: 'code',
    patterns: [
      /^(variant|item|product|retail|primary|codigo|cod|code)?(barcodes?|upca?|ean|gtin|isbn|scancode|jan(?=code|コード))+\d*(code|number|no|nr|nummer|コード)?$/,
      /barcode|strichcode|^cod(igo|e)?s?(de|a)?barr[ae]s?|^(upc|ean|gtin)/,
      // Clover's name for the barcode.
      /^productcode$/,
      /^(variant|item|product|retail|custom)?(sku|plu)(code|number|no|id)?$/,
      /^(item|article|stock|part|lookup|itemlookup)?code$|^(商品|品番)(コード|cd)$|^品番$/,
      /^(item|product|article|stock|part)(number|num|no|nbr)$|^art(ikel)?(nummer|nr)1?$/,
      /^(cod|codigo|code|clave|numero|ref|reference)(de|del|do|du|d)?(articulo|producto|produto|article|produit|item|interno|interne|no|number)?$/,
      /^(internalreference|defaultcode|referencia(interna)?|internereferenz)$/,
      /^(item|product|system)id$/,
    ],
    // A case's barcode would value the whole case at the price of one unit.
    exclusion:
      /type|format|symbology|image|vendor|supplier|upcharge|upcoming|case|[ck]arton|outer|caja|caixa|colis|koll?i|^(box|(multi)?pack|inner|pallet|parent|print|has)|(count|qty)$/,
    keyword: /^(sku|upc|ean\d*|gtin|isbn|plu|codigo)$/,
  },
  {
    field: 'description',
    patterns: [
      /^(item|product|article|productservice)?(name|title)$|^(商品名|品名)$/,
      /^(nombre|nome|nom)(de|del|do|du)?(articulo|producto|produto|article|produit|item)?$/,
      /^(artikel|produkt)?(bezeichnung|name)1?$|^(designation|libelle)/,
      /^(item|product|short|sales|pos)?(description|descr?)1?$/,
      /^(descripcion|descricao|descrizione|designacao|omschrijving)|^(artikel|kurz)?(beschreibung|text)1?$/,
      /^(item|product|article|articulo|producto|produto|produit|artikel|produkt)$/,
      /description/,
    ],
    exclusion: /seo|meta|social/,
    keyword: /^(name|title|nombre|nome|bezeichnung)$/,
  },
];

/** Splits a name into words without letter case, accents or punctuation. */
function splitColumnName(name: string): string[] {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFD')
    .toLowerCase()
    .replace(/#|n[°º]/g, 'no')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .split(/[^a-z\d\u0370-\u1fff\u3040-\ud7ff]+/);
}

export function normalizeColumnName(name: string): string {
  return splitColumnName(name).join('');
}

export function matchColumnName(name: string): ColumnMatch | null {
  if (name.trim().length > MAX_NAME_LENGTH) return null;
  const words = splitColumnName(name);
  const normalizedName = words.join('');
  if (!/^\D/.test(normalizedName)) return null;
  // "In stock?" holds a flag, and "Price %" a rate. "Price with VAT 20%" is a price.
  const isExcludedBy = ({ exclusion }: NameRule): boolean =>
    /(\?|[^\d\s]\s*%\)?)\s*$/.test(name) ||
    Boolean(exclusion?.test(normalizedName));

  for (const rule of NAME_RULES) {
    const rank = rule.patterns.findIndex(pattern =>
      pattern.test(normalizedName),
    );
    if (rank < 0) continue;
    return {
      field: rule.field,
      rank,
      isExcluded: isExcludedBy(rule),
      isPartial: false,
    };
  }
  const rule = NAME_RULES.find(({ keyword }) =>
    words.some(word => keyword?.test(word)),
  );
  if (!rule) return null;
  return {
    field: rule.field,
    rank: rule.patterns.length,
    isExcluded:
      isExcludedBy(rule) || words.some(word => QUALIFIER_PATTERN.test(word)),
    isPartial: true,
  };
}

/** Returns null unless the whole of `columnName` names a field. */
export function findNamedField(columnName = ''): NamedField | null {
  const match = matchColumnName(columnName);
  return match && !match.isPartial && !match.isExcluded ? match.field : null;
}
