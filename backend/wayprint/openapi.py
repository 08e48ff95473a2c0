import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from wayprint.errors import ErrorResponse
from wayprint.feedback.schemas import MULTIPART_FEEDBACK_SCHEMA

REFERENCE_PREFIX = "#/components/schemas/"

Document = dict[str, Any]


def flatten_schema_names(document: Document) -> Document:
    """APIFlask copies a nested model for each parent as `Parent.Child`; keep one `Child`."""
    text = re.sub(rf"{REFERENCE_PREFIX}\w+\.", REFERENCE_PREFIX, json.dumps(document))
    flattened: Document = json.loads(text)
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: schema
        for name, schema in flattened["components"]["schemas"].items()
    }
    return flattened


def add_error_schemas(document: Document) -> None:
    schema = ErrorResponse.model_json_schema(ref_template=REFERENCE_PREFIX + "{model}")
    schemas = document["components"]["schemas"]
    schemas.update(schema.pop("$defs"), ErrorResponse=schema)
    del schemas["HTTPError"], schemas["ValidationError"]


def complete_operation(operation: Document) -> None:
    # APIFlask generates `<method>_<blueprint>_<view function>`.
    operation["operationId"] = to_camel(operation["operationId"].split("_", 2)[2])
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        operation["responses"]["400"] = {"description": "Malformed body"}
        operation["responses"]["413"] = {"description": "Body too large"}
    error_content = {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ErrorResponse"}}}
    for status_code, response in operation["responses"].items():
        if int(status_code) >= 400:
            response["content"] = error_content


def process_document(generated_document: Any) -> Document:
    document = flatten_schema_names(generated_document)
    add_error_schemas(document)
    for operations in document["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    feedback_content = document["paths"]["/feedback"]["post"]["requestBody"]["content"]
    feedback_content["multipart/form-data"] = {"schema": MULTIPART_FEEDBACK_SCHEMA}
    return document


def init_openapi(app: APIFlask) -> None:
    app.config.update(OPENAPI_VERSION="3.1.0", AUTO_OPERATION_ID=True, AUTO_SERVERS=False)
    app.spec_processor(process_document)
