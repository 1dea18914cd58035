/** The headers that the server expects, by the path of the page that lists the imported rows. */
export const IMPORT_COLUMNS = {
  products: [
    { header: 'Name', hintKey: 'name' },
    { header: 'Price', hintKey: 'price' },
    { header: 'SKU', hintKey: 'sku' },
    { header: 'Commission rate', hintKey: 'rate' },
  ],
  sales: [
    { header: 'Click ID', hintKey: 'click' },
    { header: 'Order ID', hintKey: 'order' },
    { header: 'Status', hintKey: 'status' },
    { header: 'Commission', hintKey: 'commission' },
  ],
} as const;

export type ImportKind = keyof typeof IMPORT_COLUMNS;
