import { create, type MessageInitShape, toBinary } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType as AttributeType,
  type AttributeProtoSchema,
  ModelProtoSchema,
  type NodeProtoSchema,
  TensorProto_DataType as DataType,
  type TensorProtoSchema,
} from "onnx-buf";

type Attributes = Record<string, number | number[] | string>;

/** Where ONNX Runtime keeps its own operators. */
const RUNTIME_DOMAIN = "com.microsoft";

/** Writes an ONNX model. Each method returns the name of the value that it adds. */
export class OnnxGraph {
  private readonly node: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly initializer: MessageInitShape<typeof TensorProtoSchema>[] = [];

  constant(values: Float32Array | Int8Array | BigInt64Array, ...sizes: number[]): string {
    const name = `constant${this.initializer.length}`;
    const dataType =
      values instanceof Float32Array
        ? DataType.FLOAT
        : values instanceof Int8Array
          ? DataType.INT8
          : DataType.INT64;
    const rawData = new Uint8Array(values.buffer as ArrayBuffer);
    this.initializer.push({ name, dataType, dims: sizes.map(BigInt), rawData });
    return name;
  }

  /** `output` is the one of the operator's outputs that is wanted. */
  apply(opType: string, input: string[], attributes: Attributes = {}, output = 0): string {
    const name = `value${this.node.length}`;
    this.node.push({
      opType,
      domain: opType.startsWith("Dynamic") ? RUNTIME_DOMAIN : "",
      input,
      output: [...Array<string>(output).fill(""), name],
      attribute: Object.entries(attributes).map(toAttribute),
    });
    return name;
  }

  reshape(value: string, ...sizes: number[]): string {
    return this.apply("Reshape", [
      value,
      this.constant(BigInt64Array.from(sizes, BigInt), sizes.length),
    ]);
  }

  /** The model from one tensor of floats to another. */
  encode(input: string, output: string): Uint8Array {
    const type = { value: { case: "tensorType", value: { elemType: DataType.FLOAT } } } as const;
    const { node, initializer } = this;
    const model = create(ModelProtoSchema, {
      irVersion: 8n,
      opsetImport: [{ version: 17n }, { domain: RUNTIME_DOMAIN, version: 1n }],
      graph: {
        name: "graph",
        node,
        initializer,
        input: [{ name: input, type }],
        output: [{ name: output, type }],
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}

function toAttribute([name, value]: [string, Attributes[string]]): MessageInitShape<
  typeof AttributeProtoSchema
> {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  if (typeof value === "number") return { name, type: AttributeType.INT, i: BigInt(value) };
  return { name, type: AttributeType.STRING, s: new TextEncoder().encode(value) };
}
