import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from accounts.models import RateLimitWindow
from accounts.sessions import issue_token
from tests.support.factories import create_subscriber

SCHEMA_FILE = settings.BASE_DIR / "openapi.yaml"

schema = schemathesis.openapi.from_path(SCHEMA_FILE)
schema.app = get_wsgi_application()


def test_the_schema_file_is_current_and_has_no_warning(tmp_path):
    generated_file = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=generated_file)

    assert SCHEMA_FILE.read_text() == generated_file.read_text(), (
        "Run: python manage.py spectacular --settings=dev.settings --file openapi.yaml"
    )


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis_settings(
    max_examples=25, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
)
def test_generated_requests_get_a_documented_response_and_no_5xx(case, mock_stores):
    # An earlier example may have deleted the account or used up a rate limit.
    RateLimitWindow.objects.all().delete()
    headers = {"Authorization": f"Bearer {issue_token(create_subscriber())}"}

    case.call_and_validate(
        base_url="http://localhost",
        headers=headers,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
