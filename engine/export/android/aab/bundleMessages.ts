import { type AndroidApp, getIconPath, ICON_RESOURCE } from '../AndroidApp';
import { ANDROID_NAMESPACE, type XmlAttribute, type XmlElement, type XmlValue } from '../manifest';
import { defineProtobufMessage } from './protobuf';

// An AAB holds its manifest, resources and configuration as Protocol Buffers.

/** The version of the bundle format's rules that Google Play applies to the file. */
const BUNDLE_FORMAT_VERSION = '1.15.6';
const FILE_TYPES = { unknown: 0, png: 1 };

const encodeNode = defineProtobufMessage({ element: 1 });
const encodeElement = defineProtobufMessage({ namespaces: 1, name: 3, attributes: 4, children: 5 });
const encodeNamespace = defineProtobufMessage({ prefix: 1, uri: 2 });
const encodeAttribute = defineProtobufMessage({
  namespaceUri: 1,
  name: 2,
  value: 3,
  resourceId: 5,
  compiledItem: 6,
});
const encodeItem = defineProtobufMessage({ reference: 1, file: 5, primitive: 7 });
const encodeReference = defineProtobufMessage({ id: 2 });
const encodePrimitive = defineProtobufMessage({ integer: 6, boolean: 8 });
const encodeFileReference = defineProtobufMessage({ path: 1, type: 2 });
const encodeTable = defineProtobufMessage({ packages: 2 });
const encodePackage = defineProtobufMessage({ id: 1, name: 2, types: 3 });
const encodeType = defineProtobufMessage({ id: 1, name: 2, entries: 3 });
const encodeEntry = defineProtobufMessage({ id: 1, name: 2, configuredValues: 6 });
const encodeId = defineProtobufMessage({ id: 1 });
const encodeConfiguredValue = defineProtobufMessage({ configuration: 1, value: 2 });
const encodeConfiguration = defineProtobufMessage({ density: 18 });
const encodeValue = defineProtobufMessage({ item: 4 });
const encodeBundle = defineProtobufMessage({ tool: 1 });
const encodeTool = defineProtobufMessage({ version: 2 });

export function encodeBundleConfiguration(): Uint8Array {
  return encodeBundle({ tool: encodeTool({ version: BUNDLE_FORMAT_VERSION }) });
}

export function encodeBundleManifest(root: XmlElement): Uint8Array {
  return encodeXmlElement(root, [encodeNamespace(ANDROID_NAMESPACE)]);
}

export function encodeBundleResources(app: AndroidApp): Uint8Array {
  const file = encodeFileReference({
    path: getIconPath(app),
    type: app.icon.extension === 'png' ? FILE_TYPES.png : FILE_TYPES.unknown,
  });
  const configuredValue = encodeConfiguredValue({
    configuration: encodeConfiguration({ density: ICON_RESOURCE.density }),
    value: encodeValue({ item: encodeItem({ file }) }),
  });
  const entry = encodeEntry({
    id: encodeId({ id: 0 }),
    name: ICON_RESOURCE.name,
    configuredValues: [configuredValue],
  });
  const type = encodeType({
    id: encodeId({ id: ICON_RESOURCE.typeId }),
    name: ICON_RESOURCE.typeName,
    entries: [entry],
  });
  return encodeTable({
    packages: [
      encodePackage({
        id: encodeId({ id: ICON_RESOURCE.packageId }),
        name: app.applicationId,
        types: [type],
      }),
    ],
  });
}

function encodeXmlElement(
  { name, attributes, children }: XmlElement,
  namespaces: Uint8Array[] = [],
): Uint8Array {
  return encodeNode({
    element: encodeElement({
      namespaces,
      name,
      attributes: attributes.map(encodeXmlAttribute),
      children: children.map((child) => encodeXmlElement(child)),
    }),
  });
}

function encodeXmlAttribute({ name, value, resourceId }: XmlAttribute): Uint8Array {
  return encodeAttribute({
    namespaceUri: resourceId === undefined ? undefined : ANDROID_NAMESPACE.uri,
    name,
    value: typeof value === 'object' ? undefined : String(value),
    resourceId,
    compiledItem: compileValue(value),
  });
}

/** A string needs no compiled form. */
function compileValue(value: XmlValue): Uint8Array | undefined {
  if (typeof value === 'string') return undefined;
  if (typeof value === 'object')
    return encodeItem({ reference: encodeReference({ id: value.referenceId }) });
  return encodeItem({
    primitive: encodePrimitive(
      typeof value === 'number' ? { integer: value } : { boolean: Number(value) },
    ),
  });
}
