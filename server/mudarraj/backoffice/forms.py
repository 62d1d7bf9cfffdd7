from typing import get_args

from wtforms import Form

from mudarraj.accounts.models import Role
from mudarraj.backoffice import values
from mudarraj.backoffice.fields import (
    BilingualForm,
    CurrencyField,
    DescriptionField,
    LookupField,
    ParsedField,
    PriceField,
    build_choice_field,
    build_name_field,
)
from mudarraj.catalogue.models import StaffRole, Subject
from mudarraj.core.schemas import Locale


class UniversityForm(BilingualForm):
    name_ar = build_name_field("rtl")
    name_en = build_name_field("ltr")
    code = ParsedField(values.parse_code, required=True)


class CollegeForm(UniversityForm):
    university_id = LookupField()


class MajorForm(UniversityForm):
    college_id = LookupField()


class CourseForm(BilingualForm):
    title_ar = build_name_field("rtl")
    title_en = build_name_field("ltr")
    code = ParsedField(values.parse_code, required=True)
    major_id = LookupField()
    lecturer_name_ar = build_name_field("rtl")
    lecturer_name_en = build_name_field("ltr")
    description_ar = DescriptionField("rtl")
    description_en = DescriptionField("ltr")
    language = build_choice_field("languages", get_args(Locale))
    subject = build_choice_field("subjects", get_args(Subject))
    price_minor = PriceField()
    currency = CurrencyField()


class LectureForm(BilingualForm):
    title_ar = build_name_field("rtl")
    title_en = build_name_field("ltr")
    code = ParsedField(values.parse_code, required=True)
    course_id = LookupField(is_fixed=True)
    order = ParsedField(values.parse_positive_integer, attributes={"inputmode": "numeric"})


class UserForm(Form):
    email = ParsedField(values.parse_email, required=True, is_fixed=True)
    role = build_choice_field("roles", get_args(Role))


class EnrolmentForm(Form):
    course_id = LookupField()
    user_id = LookupField()


class CourseStaffForm(EnrolmentForm):
    staff_role = build_choice_field("roles", get_args(StaffRole))


class TherapistForm(BilingualForm):
    user_id = LookupField(is_fixed=True)
    licence_number = ParsedField(values.parse_name, required=True)
    name_ar = build_name_field("rtl")
    name_en = build_name_field("ltr")
    fee_minor = PriceField()
    currency = CurrencyField()


class VoucherForm(Form):
    amount_minor = PriceField()
    currency = CurrencyField()
    count = ParsedField(
        values.parse_positive_integer, required=True, default=1, attributes={"inputmode": "numeric"}
    )


class AdministratorForm(Form):
    email = ParsedField(values.parse_email, required=True)
