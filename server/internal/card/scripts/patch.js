// Updates the live DOM to match a newly rendered page while keeping the nodes that still exist,
// and with them the scroll position, focus, revealed codes and typed text.

// Attributes that hold the viewer's state rather than the server's.
const VIEWER_ATTRIBUTES = ['open', 'inert'];

function isSameNode(current, next) {
  return current.nodeName === next.nodeName && current.id === next.id;
}

function patchAttributes(current, next) {
  for (const name of new Set([...current.getAttributeNames(), ...next.getAttributeNames()])) {
    if (VIEWER_ATTRIBUTES.includes(name)) continue;
    const value = next.getAttribute(name);
    if (value === null) current.removeAttribute(name);
    else if (value !== current.getAttribute(name)) current.setAttribute(name, value);
  }
}

function patchChildren(current, next) {
  const nextNodes = [...next.childNodes];
  const unmatchedNodes = [...current.childNodes];
  const matches = nextNodes.map((nextNode) => {
    const index = unmatchedNodes.findIndex((node) => isSameNode(node, nextNode));
    return index === -1 ? null : unmatchedNodes.splice(index, 1)[0];
  });
  // Removing first leaves the matched nodes in place. Moving a node would drop its focus.
  unmatchedNodes.forEach((node) => node.remove());
  nextNodes.forEach((nextNode, index) => {
    const node = matches[index] ?? nextNode;
    if (current.childNodes[index] !== node) {
      current.insertBefore(node, current.childNodes[index] ?? null);
    }
    if (node !== nextNode) patchNode(node, nextNode);
  });
}

/** Patches `current` to match `next`. Elements with `data-script-owned` are left as they are. */
export function patchNode(current, next) {
  if (current.nodeName === 'TEMPLATE') {
    // A template's content is not among its child nodes.
    current.replaceWith(next);
    return;
  }
  if (current.isEqualNode(next)) return;
  if (current.nodeType !== Node.ELEMENT_NODE) {
    current.nodeValue = next.nodeValue;
    return;
  }
  if (current.hasAttribute('data-script-owned')) return;

  // A control that the viewer has not touched would otherwise follow its new default.
  const { checked, value } = current;
  patchAttributes(current, next);
  patchChildren(current, next);
  if (current.matches('input')) current.checked = checked;
  if (current.matches('textarea, select')) current.value = value;
}
