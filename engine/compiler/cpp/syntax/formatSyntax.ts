import type {
  FunctionNode,
  FunctionTypeNode,
  Name,
  ParameterNode,
  TemplateArgumentNode,
  TemplateParameterNode,
} from './syntaxTree';

type Renamer = (name: string) => string;

function formatName({ qualifiers, last }: Name, rename: Renamer): string {
  return [...qualifiers, last]
    .map(
      ({ text, templateArguments }) =>
        rename(text) +
        (templateArguments
          ? `<${templateArguments.map((node) => formatSyntax(node, rename)).join(', ')}>`
          : ''),
    )
    .join('::');
}

const SUFFIXES = {
  pointerType: '*',
  lvalueReferenceType: '&',
  rvalueReferenceType: '&&',
  arrayType: '[]',
};

/** Spells a type as it is written. An expression is abbreviated to its main token. */
export function formatSyntax(node: TemplateArgumentNode, rename: Renamer = (name) => name): string {
  switch (node.kind) {
    case 'builtinType':
      return node.name;
    case 'namedType':
    case 'name':
      return formatName(node.name, rename);
    case 'autoType':
      return 'auto';
    case 'decltypeType':
      return `decltype(${node.spelling})`;
    case 'constType':
      return `const ${formatSyntax(node.target, rename)}`;
    case 'functionType':
      return `${formatSyntax(node.target, rename)}(${node.parameters.map(({ type }) => formatSyntax(type, rename)).join(', ')})`;
    case 'expansion':
      return `${formatSyntax(node.pattern, rename)}...`;
    default:
      return 'target' in node
        ? formatSyntax(node.target, rename) + SUFFIXES[node.kind]
        : node.token.text;
  }
}

export function formatParameter({ type, name, packNames }: ParameterNode): string {
  return `${formatSyntax(type)}${packNames ? '...' : ''}${name ? ` ${name.text}` : ''}`;
}

/** Spells a function template's parameters and return type alike for each of its declarations. */
export function formatParameterPatterns(
  type: FunctionTypeNode,
  templateParameters: TemplateParameterNode[],
): string {
  const rename = (name: string) => {
    const index = templateParameters.findIndex((parameter) => parameter.name === name);
    return index < 0 ? name : `$${index}`;
  };
  const valueTypes = templateParameters.map(
    ({ valueType }) => valueType && formatSyntax(valueType, rename),
  );
  return `<${valueTypes.join()}>${formatSyntax(type, rename)}`;
}

export function formatFunction({ name, type, specifiers, token }: FunctionNode): string {
  const head = specifiers.has('constructor')
    ? token.text
    : `${specifiers.has('static') ? 'static ' : ''}${formatSyntax(type.target)} ${name.last.text}`;
  return `${head}(${type.parameters.map(formatParameter).join(', ')})${type.qualifiers.has('const') ? ' const' : ''}`;
}
