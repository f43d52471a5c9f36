import { realpath } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import proto, { type onnx } from 'onnx-proto';
import { InferenceSession } from 'onnxruntime-node';
import { readIndex } from './safetensors';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;

type Attributes = Record<string, number | number[]>;

/** Builds an ONNX graph. Values are referred to by name. */
export type Graph = {
  input(name: string, type: 'float' | 'integer'): string;
  /** A tensor in the weights file, or one of the equal parts into which its rows divide. */
  weight(name: string, part?: { index: number; of: number }): string;
  integers(values: number[]): string;
  float(value: number): string;
  op(type: string, inputs: string[], attributes?: Attributes): string;
};

function encodeAttribute([name, value]: [string, number | number[]]): onnx.IAttributeProto {
  const { AttributeType } = AttributeProto;
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return Number.isInteger(value)
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.FLOAT, f: value };
}

/**
 * Runs a publisher's own safetensors file in ONNX Runtime. The graph points at the tensors where they lie in the
 * file, so there is no conversion step, no Python, and no third party's export to trust.
 */
export async function openSession(
  weightsFile: string,
  threads: number,
  build: (graph: Graph) => string,
): Promise<InferenceSession> {
  const file = await realpath(weightsFile);
  const { tensors, dataStart } = await readIndex(file);
  const input: onnx.IValueInfoProto[] = [];
  const initializer: onnx.ITensorProto[] = [];
  const node: onnx.INodeProto[] = [];
  const constant = (tensor: onnx.ITensorProto): string => {
    const name = `constant${initializer.length}`;
    initializer.push({ name, ...tensor });
    return name;
  };

  const result = build({
    input(name, type) {
      input.push({ name, type: { tensorType: { elemType: type === 'float' ? FLOAT : INT64 } } });
      return name;
    },
    weight(name, { index, of } = { index: 0, of: 1 }) {
      const tensor = tensors[name];
      if (tensor?.dtype !== 'F32') throw new Error(`${weightsFile} has no 32-bit tensor ${name}`);
      const [start, end] = tensor.data_offsets;
      const length = (end - start) / of;
      const place = { location: basename(file), offset: dataStart + start + index * length, length };
      return constant({
        dataType: FLOAT,
        dims: tensor.shape.map((size, axis) => (axis === 0 ? size / of : size)),
        dataLocation: TensorProto.DataLocation.EXTERNAL,
        externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
      });
    },
    integers: (values) => constant({ dataType: INT64, dims: [values.length], int64Data: values }),
    float: (value) => constant({ dataType: FLOAT, floatData: [value] }),
    op(opType, inputs, attributes = {}) {
      const name = `value${node.length}`;
      node.push({ opType, input: inputs, output: [name], attribute: Object.entries(attributes).map(encodeAttribute) });
      return name;
    },
  });
  node.push({ opType: 'Identity', input: [result], output: ['result'] });

  const output = [{ name: 'result', type: { tensorType: { elemType: FLOAT } } }];
  const model = {
    irVersion: 8,
    opsetImport: [{ version: 17 }],
    graph: { name: 'graph', input, initializer, node, output },
  };
  return InferenceSession.create(ModelProto.encode(model).finish(), {
    intraOpNumThreads: threads,
    logSeverityLevel: 3,
    extra: {
      session: { model_external_initializers_file_folder_path: dirname(file), intra_op: { allow_spinning: '0' } },
    },
  });
}
