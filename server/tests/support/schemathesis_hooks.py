"""Satisfies the constraints that OpenAPI cannot express, so that generated data reaches storage."""

import hashlib
from typing import Any

import schemathesis


@schemathesis.hook
def map_case(_: schemathesis.HookContext, case: schemathesis.Case[Any]) -> schemathesis.Case[Any]:
    body = case.body
    if not isinstance(body, dict):
        return case
    edit_history, file = body.get("editHistory"), body.get("file")
    if isinstance(edit_history, list) and "editId" in body:
        edit_history.append(body["editId"])
    data = getattr(file, "data", file)
    if isinstance(data, bytes):
        case.headers["X-Part-Sha256"] = hashlib.sha256(data).hexdigest()
        case.headers["X-Part-Size"] = str(len(data))
    return case
