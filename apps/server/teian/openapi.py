"""Print the OpenAPI document: `python -m teian.openapi`."""

import json

from teian.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
