from django import forms

from accounts.codes import CODE_PATTERN, MAX_ADDRESS_LENGTH


class DeletionRequestForm(forms.Form):
    email = forms.EmailField(
        label="Email address",
        label_suffix="",
        max_length=MAX_ADDRESS_LENGTH,
        widget=forms.EmailInput(attrs={"autocomplete": "email"}),
    )


class DeletionConfirmationForm(forms.Form):
    email = forms.EmailField(max_length=MAX_ADDRESS_LENGTH, widget=forms.HiddenInput)
    code = forms.RegexField(
        CODE_PATTERN,
        label="Six-digit code",
        label_suffix="",
        strip=True,
        error_messages={"invalid": "Enter the six digits from the email."},
        widget=forms.TextInput(attrs={"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )
