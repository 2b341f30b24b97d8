import secrets

TOKEN_BYTE_COUNT = 16


def generate_link_token() -> str:
    # Hexadecimal, because mail and chat clients drop a trailing "-" or "_" from a detected URL.
    return secrets.token_hex(TOKEN_BYTE_COUNT)
