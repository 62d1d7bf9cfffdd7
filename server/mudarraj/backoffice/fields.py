"""Form fields. A field's name selects its label, and its hint if it has one."""

from collections.abc import Callable, Sequence
from typing import Any

from babel.numbers import get_currency_name, list_currencies
from wtforms import Field, Form, SelectField, ValidationError
from wtforms.widgets import TextArea, TextInput

from mudarraj.backoffice import values
from mudarraj.backoffice.i18n import describe_error, get_language, translate
from mudarraj.backoffice.prices import NO_CURRENCY, parse_currency, parse_price
from mudarraj.backoffice.values import InvalidValueError

SUGGESTED_CURRENCIES = (
    *("JOD", "SAR", "AED", "EGP", "KWD", "QAR", "BHD", "OMR", "IQD", "LYD", "TND", "DZD", "MAD"),
    *("USD", "EUR", "GBP"),
)


class ParsedField(Field):
    """A text input, also for numbers: a number input discards Arabic-Indic digits."""

    widget: Any = TextInput()

    def __init__(
        self,
        parse: Callable[[str], object] = str,
        *,
        required: bool = False,
        direction: str = "ltr",
        is_fixed: bool = False,
        attributes: dict[str, object] | None = None,
        **options: Any,
    ) -> None:
        super().__init__(render_kw={"dir": direction, **(attributes or {})}, **options)
        self.parse = parse
        self.flags.required = required
        self.is_fixed = is_fixed
        """Whether the value is set once, when the row is created."""

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else str(self.data)

    def pre_validate(self, form: Any) -> None:
        text = self._value() if self.raw_data else ""
        try:
            if text.strip():
                self.data = self.parse_text(text, form)
            elif self.flags.required:
                raise InvalidValueError("value_required")
            else:
                self.data = ""
        except InvalidValueError as error:
            raise ValidationError(describe_error(error)) from None

    def parse_text(self, text: str, _form: Any) -> object:
        return self.parse(text)


class DescriptionField(ParsedField):
    widget = TextArea()

    def __init__(self, direction: str, **options: Any) -> None:
        super().__init__(
            values.parse_description, direction=direction, attributes={"rows": 5}, **options
        )


class PriceField(ParsedField):
    """Minor units of the form's `currency`."""

    def __init__(self, **options: Any) -> None:
        super().__init__(required=True, attributes={"inputmode": "decimal"}, **options)

    def parse_text(self, text: str, form: Any) -> int:
        return parse_price(text, parse_currency(form.currency.data or ""))


class LookupField(ParsedField):
    """The id of a row, chosen through the entry of LOOKUPS that has the field's name."""

    def __init__(self, **options: Any) -> None:
        super().__init__(values.parse_code, required=True, **options)


class CurrencyField(SelectField):
    def __init__(self, **options: Any) -> None:
        super().__init__(choices=[], **options)

    def iter_choices(self) -> Any:
        # An import may have stored any other currency.
        is_known = self.data in list_currencies() and self.data != NO_CURRENCY
        codes = dict.fromkeys([*SUGGESTED_CURRENCIES, *([self.data] if is_known else [])])
        for code in codes:
            name = get_currency_name(code, locale=get_language())
            yield code, f"{name} ({code})", code == self.data, {}


def build_choice_field(section: str, choices: Sequence[str]) -> SelectField:
    return SelectField(choices=lambda: [(name, translate(f"{section}.{name}")) for name in choices])


def build_name_field(direction: str) -> ParsedField:
    return ParsedField(values.parse_name, direction=direction)


class BilingualForm(Form):
    """Requires `name_*` or `title_*` in at least one language."""

    def validate(self, extra_validators: Any = None) -> bool:
        is_valid = super().validate(extra_validators)
        prefix = "name" if "name_ar" in self else "title"
        arabic, english = self[f"{prefix}_ar"], self[f"{prefix}_en"]
        if not (arabic.data or english.data or arabic.errors or english.errors):
            arabic.errors = [translate("errors.name_required")]
            return False
        return is_valid
