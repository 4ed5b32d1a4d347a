/** Clones a template and fills each `data-slot` element with text, never with markup. */
export function renderTemplate(templateId, textBySlot) {
  const element = document.getElementById(templateId).content.firstElementChild.cloneNode(true);
  for (const slot of element.querySelectorAll('[data-slot]')) {
    slot.textContent = textBySlot[slot.dataset.slot];
  }
  return element;
}

/** Leaves the elements of unchanged items in the document, so polling preserves focus and selection. */
export function renderList(list, items, renderItem) {
  const keys = items.map((item) => JSON.stringify(item));
  for (const element of [...list.children]) {
    if (!keys.includes(element.dataset.key)) element.remove();
  }
  keys.forEach((key, index) => {
    if (list.children[index]?.dataset.key === key) return;
    const element = renderItem(items[index]);
    element.dataset.key = key;
    list.insertBefore(element, list.children.item(index));
  });
}
