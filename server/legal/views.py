"""The public pages that the stores require. Google Play wants deletion to work without the app."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_http_methods, require_safe

from accounts.codes import issue_code, redeem_code
from accounts.deletion import delete_account
from accounts.models import Account
from accounts.rate_limits import identify_client
from common.errors import ApiError, ErrorCode
from legal.forms import DeletionConfirmationForm, DeletionRequestForm

MESSAGE_BY_CODE = {
    ErrorCode.INVALID_REQUEST: "We can't send mail to that address. Check it and try again.",
    ErrorCode.RATE_LIMITED: "That's too many codes for now. Try again later.",
    ErrorCode.MAIL_UNAVAILABLE: "We couldn't send the email. Try again in a few minutes.",
    ErrorCode.CODE_INCORRECT: "That code isn't right. Check the email and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired. Ask for a new one.",
    ErrorCode.CODE_EXHAUSTED: "That's too many tries. Ask for a new code.",
}


def render_page(request: HttpRequest, name: str, **context: Any) -> HttpResponse:
    operator = {"operator_name": settings.OPERATOR_NAME, "support_email": settings.SUPPORT_EMAIL}
    return render(request, f"legal/{name}.html", {**operator, **context})


@require_safe
def show_terms(request: HttpRequest) -> HttpResponse:
    return render_page(request, "terms")


@require_safe
def show_privacy(request: HttpRequest) -> HttpResponse:
    return render_page(request, "privacy")


@require_http_methods(["GET", "HEAD", "POST"])
def request_deletion(request: HttpRequest) -> HttpResponse:
    form = DeletionRequestForm(request.POST or None)
    if form.is_valid():
        try:
            issue_code(form.cleaned_data["email"], identify_client(request))
        except ApiError as error:
            form.add_error("email", MESSAGE_BY_CODE[error.code])
        else:
            confirmation_form = DeletionConfirmationForm(initial=form.cleaned_data)
            return render_page(request, "deletion_confirm", form=confirmation_form)
    return render_page(request, "deletion_request", form=form)


@require_http_methods(["GET", "HEAD", "POST"])
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return redirect("request-deletion")
    form = DeletionConfirmationForm(request.POST)
    if form.is_valid():
        try:
            address_digest = redeem_code(form.cleaned_data["email"], form.cleaned_data["code"])
        except ApiError as error:
            form.add_error("code", MESSAGE_BY_CODE[error.code])
        else:
            account = Account.objects.filter(address_digest=address_digest).first()
            if account:
                delete_account(account.pk)
            return render_page(request, "deletion_done", had_account=account is not None)
    return render_page(request, "deletion_confirm", form=form)
