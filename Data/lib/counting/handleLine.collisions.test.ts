import {
  countLines,
  OATS,
  PREVIOUS_ITEM_ON,
  submitInput,
} from '../../test/countLines';
import { createItem } from '../../test/factories';

const OPTIONS = {
  allowDecimalQuantities: true,
  validateMaster: true,
  items: [OATS, '012345678912', '4011', 'SKU-1'].map(code =>
    createItem({ code }),
  ),
};
const WAITING_ITEM = { text: OATS, origin: 'itemMaster' };

/** The inputs that lead to each column of the table. */
const STATES = {
  start: [],
  scanned: [OATS],
  keyed: [OATS, '*6'],
  previous: [OATS, '*6', PREVIOUS_ITEM_ON],
  waiting: [WAITING_ITEM],
  confirming: ['999'],
  questioned: [OATS, '4011'],
  byPrice: ['//5', '1.99*6'],
  priceWaiting: ['//5', WAITING_ITEM],
  unknownItem: ['999', '999'],
};

// item, line: counts an item or a price line. qty: an entry of the waiting or last item.
// set: changes the newest quantity. ask, again, wait: opens one of the three prompts. no: rejected.
const TABLE = `
line          start  scanned keyed  previous waiting confirming questioned byPrice priceWaiting unknownItem
012345678912  item   item    item   item     item    no         item       item    item         item
SKU-1         item   item    item   item     item    no         item       item    item         item
123-456       again  again   again  again    again   no         again      again   again        again
4011          item   ask     item   ask      ask     no         no         item    ask          item
999           again  again   again  ask      qty     item       no         again   qty          again
24            no     no      no     qty      qty     no         no         no      qty          no
24-3          no     no      no     ask      qty     no         no         no      qty          no
12*8+3        no     no      no     qty      qty     no         no         no      qty          no
249*24        no     no      no     qty      qty     no         no         no      qty          no
12.5          no     no      no     qty      qty     no         no         wait    qty          no
1234.50       no     no      no     qty      qty     no         no         wait    qty          no
1,010         no     no      no     no       no      no         no         no      no           no
2.49*24       no     no      no     qty      qty     no         no         line    no           no
2,49*12*3+4   no     no      no     qty      qty     no         no         line    no           no
*24           no     set     set    set      no      no         no         set     no           set
*2.5          no     set     set    set      no      no         no         set     no           set
+5            no     qty     qty    qty      qty     no         no         qty     qty          qty
**2.49        no     no      no     no       no      no         no         no      no           price
**249         no     no      no     no       no      no         no         no      no           no
--            no     remove  remove remove   no      no         no         remove  no           remove
++            no     no      no     no       no      no         no         no      no           no
-             no     no      no     no       cancel  cancel     cancel     no      cancel       no
+             no     no      no     no       no      no         set        no      no           no
*             no     no      no     no       no      no         item       no      no           no
/             move   move    move   move     move    move       move       move    move         move
/2/205        move   move    move   move     move    move       move       move    move         move
/A1/S2        move   move    move   move     move    move       move       move    move         move
/5            no     no      no     no       no      no         no         no      no           no
//7           mode   mode    mode   mode     mode    mode       mode       mode    mode         mode
//            no     no      no     no       no      no         no         mode    mode         no
5012345678912 no     no      no     no       no      no         no         no      no           no
`;

const RESULTS_BY_OUTCOME = {
  setQuantity: 'set',
  removeEntry: 'remove',
  upsertAddedItem: 'price',
  setLocation: 'move',
  setPriceDepartment: 'mode',
  rejectInput: 'no',
  rejectScan: 'no',
};
const RESULTS_BY_PROMPT = {
  quantityOrCode: 'ask',
  confirmation: 'again',
  quantity: 'wait',
};

/** Names what `text` itself did. The outcomes before the last concern a prompt that it closed. */
function getResult(inputs, text) {
  const count = countLines(inputs, OPTIONS);
  const lastCode = count.state.lastItem?.code;
  const outcome = submitInput(count, text)
    .filter(({ kind }) => kind !== 'showMessage')
    .at(-1);
  if (!outcome) return 'cancel';
  if (outcome.kind === 'requestAttention') {
    return RESULTS_BY_PROMPT[count.state.prompt.kind];
  }
  if (outcome.kind !== 'addEntry') return RESULTS_BY_OUTCOME[outcome.kind];
  if (outcome.item.code === lastCode) return 'qty';
  return outcome.item.code.includes('@') ? 'line' : 'item';
}

const [[, ...stateNames], ...rows] = TABLE.trim()
  .split('\n')
  .map(row => row.split(/ +/));

it.each(rows)(
  'gives %s one meaning in each state',
  (text, ...expectedResults) => {
    expect(
      stateNames.map(name => `${name}: ${getResult(STATES[name], text)}`),
    ).toEqual(
      stateNames.map((name, index) => `${name}: ${expectedResults[index]}`),
    );
  },
);
