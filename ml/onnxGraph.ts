import { onnx } from 'onnx-proto';

/** Describes a float tensor. A string in `shape` names a dimension of variable size. */
export function createFloatValueInfo(
  name: string,
  shape: (number | string)[],
): onnx.IValueInfoProto {
  const dim = shape.map((size) =>
    typeof size === 'number' ? { dimValue: size } : { dimParam: size },
  );
  return {
    name,
    type: { tensorType: { elemType: onnx.TensorProto.DataType.FLOAT, shape: { dim } } },
  };
}

/** Returns the bytes of an ONNX model that holds `graph`. */
export function serializeGraph(graph: onnx.IGraphProto): Uint8Array {
  return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
}
