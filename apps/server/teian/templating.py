"""The Jinja2 configuration that emails and public pages have in common."""

from datetime import date

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape


def format_long_date(value: date) -> str:
    return f"{value:%A} {value.day} {value:%B %Y}"


def format_short_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def create_template_environment(package_name: str) -> Environment:
    """Load the `templates` directory of `package_name`, escaping values in `.html` files."""
    environment = Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters.update(long_date=format_long_date, short_date=format_short_date)
    return environment
