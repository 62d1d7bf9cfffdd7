import csv
from datetime import date
from io import BytesIO, StringIO
from pathlib import Path

import pytest
from openpyxl import Workbook, load_workbook
from typer.testing import CliRunner

from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.i18n import describe_error
from mudarraj.backoffice.importing.service import import_catalogue
from mudarraj.catalogue.models import Course, Lecture, University
from mudarraj.cli import app
from tests.support.backoffice import find_row, read_text
from tests.support.payments import list_rows

SAMPLE_PATH = Path(__file__).with_name("catalogue.csv")
SAMPLE = SAMPLE_PATH.read_text("utf-8")
HEADER, BODY = SAMPLE.split("\n", 1)
ROWS = list(csv.reader(StringIO(SAMPLE)))


def write_csv(delimiter):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(ROWS)
    return output.getvalue()


def write_workbook(**cells):
    workbook, output = Workbook(), BytesIO()
    for row in ROWS:
        workbook.active.append(row)
    for reference, value in cells.items():
        workbook.active[reference] = value
    workbook.save(output)
    return output.getvalue()


@pytest.fixture
def run_import(context):
    def run_import(content, name="catalogue.csv", is_dry_run=False, **options):
        content = content.encode() if isinstance(content, str) else content
        editor = Editor(None, context.clock.now())
        return import_catalogue(
            context.database, editor, content, name, is_dry_run=is_dry_run, **options
        )

    return run_import


def count_unchanged_rows(report):
    return sum(plan.unchanged_count for plan in report.plans.values())


def list_problems(report):
    return [(item.row_number, item.column, item.error.code) for item in report.problems.items]


def test_imported_course_is_searchable_by_students(run_import, student):
    run_import(SAMPLE)

    [course] = student.get("/courses?query=احصاء").json()["items"]

    assert (course["code"], course["priceMinor"], course["currency"]) == ("STAT101", 125_000, "EGP")


@pytest.mark.parametrize(
    "variant",
    [
        pytest.param(SAMPLE, id="the same file"),
        pytest.param("\ufeff" + SAMPLE, id="byte order mark"),
        pytest.param(write_csv(";").replace("12.5", "12,5"), id="semicolons and decimal commas"),
        pytest.param(write_csv("\t"), id="tabs"),
        pytest.param(f"Catalogue, 2027\n\n{HEADER}\n,,,\n{BODY}\n\n", id="title and empty rows"),
        pytest.param(f"{HEADER.title().replace('_', ' ')}\n{BODY}", id="header case"),
        pytest.param(SAMPLE.replace("12.5", "١٢٫٥").replace("102", "١٠٢"), id="Arabic digits"),
        pytest.param(
            SAMPLE.replace("lecture,", "محاضرة,").replace("yes", "نعم"), id="Arabic words"
        ),
        pytest.param(SAMPLE.replace(",MED102,", ",\u200fmed102 ,"), id="code case and bidi marks"),
    ],
)
def test_variant_has_the_same_content_as_the_clean_file(run_import, variant):
    run_import(SAMPLE)

    assert count_unchanged_rows(run_import(variant)) == len(ROWS) - 1


def test_workbook_has_the_same_content_as_the_csv_file(run_import):
    run_import(SAMPLE)

    report = run_import(write_workbook(G5=12.5, F7=1, J5=False), "catalogue.xlsx")

    assert count_unchanged_rows(report) == len(ROWS) - 1


def test_numeric_cells_are_read_by_value(run_import, context):
    run_import(write_workbook(G5=12.125, B7=101), "catalogue.xlsx", separator="comma")

    assert find_row(context, Course, code="MED102").price_minor == 12_125
    assert find_row(context, Lecture, code="101")


def test_windows_1256_file_is_refused_with_advice(run_import):
    [problem] = run_import(SAMPLE.encode("cp1256")).problems.items

    assert "Save it as CSV UTF-8 or XLSX" in describe_error(problem.error)


@pytest.mark.parametrize(
    ("old", "new", "expected_problem"),
    [
        ("12.5", "12.500", (5, "price", "price_ambiguous")),
        ("12.5,JOD", ",", (5, "price", "price_required")),
        ("12.5,JOD", "12.5,", (5, "currency", "currency_required")),
        ("JOD", "JD", (5, "currency", "currency_unknown")),
        ("JOD,en", "JOD,", (5, "language", "value_required")),
        (",no,", ",maybe,", (5, "published", "boolean_invalid")),
        ("جامعة النور", "????? ?????", (2, "name_ar", "text_garbled")),
        ("الماء,Water and buffers", ",", (7, "name_ar", "name_required")),
        ("MED102-02", "med102-01", (8, "code", "code_repeated")),
        ("-01,STAT101", "-01,STAT102", (9, "parent_code", "parent_unknown")),
        ("mean,1,", "mean,1,5", (9, "price", "column_inapplicable")),
        ("lecture,STAT", "lesson,STAT", (9, "type", "type_unknown")),
        ('"Water, enzymes and energy."', "Water, enzymes", (5, "16", "cell_without_column")),
        ('energy."', "energy.", (None, None, "csv_malformed")),
        ("type,code", "kind,code", (None, None, "header_missing")),
        ("name_en", "name_ar", (None, None, "column_repeated")),
        (BODY, "", (None, None, "no_rows")),
    ],
    ids=lambda value: value[2] if isinstance(value, tuple) else "",
)
def test_problem_names_its_row_and_column(run_import, old, new, expected_problem):
    report = run_import(SAMPLE.replace(old, new))

    assert list_problems(report) == [expected_problem]
    assert describe_error(report.problems.items[0].error)


@pytest.mark.parametrize(
    ("cells", "expected_problem"),
    [
        ({"G5": "#REF!"}, (5, "price", "cell_error")),
        ({"B7": date(2027, 1, 2)}, (7, "code", "cell_date")),
        ({"AA5000": "stray"}, (None, None, "cell_distant")),
        ({"B300000": "stray"}, (None, None, "cell_distant")),
    ],
)
def test_unusable_cell_is_refused(run_import, cells, expected_problem):
    assert expected_problem in list_problems(run_import(write_workbook(**cells), "catalogue.xlsx"))


def test_truncated_workbook_is_refused(run_import):
    report = run_import(write_workbook()[:-200], "catalogue.xlsx")

    assert list_problems(report) == [(None, None, "workbook_invalid")]


def test_one_problem_prevents_the_whole_import(run_import, context):
    run_import(SAMPLE + "lecture,X,UNKNOWN,,Last\n")

    assert list_rows(context, University) == []


def test_imported_university_reaches_a_cached_catalogue(run_import, factory, student):
    factory.create_university()
    student.get("/catalogue").raise_for_status()

    run_import("type,code,name_en\nuniversity,NEW,New University\n")

    assert len(student.get("/catalogue").json()["universities"]) == 2


def test_dry_run_reports_without_writing(run_import, context):
    report = run_import(SAMPLE, is_dry_run=True)

    assert len(report.plans["lecture"].inserts) == 3
    assert list_rows(context, University) == []


def test_update_changes_only_the_filled_cells(run_import, context):
    run_import(SAMPLE)

    run_import("type,code,name_en,published\ncourse,MED102,,yes\n")

    course = find_row(context, Course, code="MED102")
    assert (course.published, course.title_en, course.price_minor) == (True, "Biochemistry", 12_500)


def test_lecture_without_an_order_follows_the_stored_ones(run_import, context):
    run_import(SAMPLE)

    run_import("type,code,parent_code,name_en\nlecture,NEW,MED102,Lipids\n")

    assert find_row(context, Lecture, code="NEW").order == 3


def test_lecture_code_of_another_course_is_refused(run_import):
    run_import(SAMPLE)

    report = run_import("type,code,parent_code\nlecture,MED102-01,STAT101\n")

    assert list_problems(report) == [(2, "parent_code", "lecture_in_other_course")]


def test_unknown_column_is_reported(run_import):
    assert run_import(SAMPLE.replace("published", "publish")).ignored_columns == ["publish"]


def test_template_imports_in_the_browser(admin, context):
    files = {"file": ("template.xlsx", admin.get("/import/template.xlsx").content)}

    admin.post("/import", data={"mode": "import"}, files=files)

    assert len(list_rows(context, Lecture)) == 2


def test_browser_lists_each_problem(admin):
    files = {"file": ("catalogue.csv", SAMPLE.replace("JOD", "JD").encode())}

    response = admin.post("/import", data={"mode": "check"}, files=files)

    assert "5 currency “JD” is not a currency code" in read_text(response)


def test_exported_catalogue_imports_unchanged(admin, run_import):
    run_import(SAMPLE.replace("1250,EGP", "0,"))

    report = run_import(admin.get("/import/catalogue.xlsx").content, "catalogue.xlsx")

    assert count_unchanged_rows(report) == len(ROWS) - 1


def test_exported_text_is_never_a_formula(admin, factory):
    factory.create_university(name_en="=1+1")

    cell = load_workbook(BytesIO(admin.get("/import/catalogue.xlsx").content)).active["E2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_command_imports_a_file(context):
    result = CliRunner().invoke(app, ["import-catalogue", str(SAMPLE_PATH)], obj=lambda: context)

    assert "Lectures: 3 new, 0 updated, 0 unchanged\nImported." in result.output


def test_command_fails_with_the_row_and_column(context, tmp_path):
    path = tmp_path / "catalogue.csv"
    path.write_text(SAMPLE.replace("12.5", "12.500"), "utf-8")

    result = CliRunner().invoke(app, ["import-catalogue", str(path)], obj=lambda: context)

    assert result.exit_code == 1
    assert "Row 5, column price: “12.500” has two readings" in result.output
