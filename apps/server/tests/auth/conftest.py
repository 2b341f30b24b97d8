import pytest

from tests.auth.accounts import create_token_client, post_sign_up


@pytest.fixture
def account_client(app, anonymous_client):
    """Signed in as the unverified account of EMAIL and PASSWORD."""
    return create_token_client(app, post_sign_up(anonymous_client))
