const MARKERS = new Set(['t', 'msg', 'phrase', 'flaw']);
/** What only a developer or an operator reads. */
const FOR_PROGRAMMERS =
  /^(Error|OperatorError|Answers\w*|Api\w+|logFailure|console\.\w+|key|testID)$/;
/** The start of a sentence, or two words in a row. */
const PROSE = /^\s*(?!Bearer)[A-Z][a-z’]+[\s.,:?!…]|\b[a-z’]{2,} [a-z’]{2,}\b/;
/** Between the values of a template, one word is enough. */
const WORD = /(?:^|\s)[a-z’]{2,}\s|\s[a-z’]{2,}$/;

/** Elsewhere, one capitalised word is the name of a route or a key. */
const SHOWN = /(label|title|text|hint|message|placeholder|detail|error)$/i;

function isShown({ parent }) {
  if (/Conditional|Logical|JSXExpression/.test(parent.type)) {
    return isShown(parent);
  }
  return (
    SHOWN.test((parent.key ?? parent.name ?? parent.id)?.name ?? '') ||
    /^show/.test(parent.callee?.name)
  );
}

const MARKUP = /<\/?[a-z!]|\{[a-z-]+:/;

/** Timed work is named for the log. */
const isJobName = ({ parent, value }) =>
  parent.key?.name === 'name' && /^\w+ing /.test(value);

function isExcused(node, sourceCode) {
  const { parent } = node;
  if (/^(Import|Export|TSLiteral)/.test(parent.type)) return true;
  if (parent.key === node || MARKERS.has(parent.callee?.name)) return true;
  return sourceCode.getAncestors(node).some((around) => {
    const name = around.callee ?? around.key ?? around.name ?? around.id;
    return name?.type && FOR_PROGRAMMERS.test(sourceCode.getText(name));
  });
}

export const rules = {
  'no-bare-text': {
    create(context) {
      function check(node, text, ...patterns) {
        const words = text.replaceAll('Flatmate', '');
        if (!patterns.some((pattern) => pattern.test(words))) return;
        if (MARKUP.test(text) || isJobName(node)) return;
        if (isExcused(node, context.sourceCode)) return;
        context.report({
          node,
          message: `“${text.trim()}” must be a whole message, passed to t().`,
        });
      }
      return {
        JSXText: (node) => check(node, node.value, /[a-z]{2}/i),
        Literal(node) {
          if (typeof node.value !== 'string') return;
          check(
            node,
            node.value,
            PROSE,
            ...(isShown(node) ? [/^[A-Z][a-z]/] : []),
          );
        },
        TemplateElement: (node) =>
          check(node.parent, node.value.raw, PROSE, WORD),
      };
    },
  },
  'translate-when-shown': {
    create: (context) => ({
      "CallExpression[callee.name='t']:not(:function *)": (node) =>
        context.report({
          node,
          message: 'No language is known as a module loads. Use msg().',
        }),
    }),
  },
};
