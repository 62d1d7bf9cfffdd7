from tests.support.assertions import assert_error


def request_enrolment(user, course):
    return user.post("/enrolments", json={"courseId": course.id})


def list_enrolled_ids(user):
    return [course["id"] for course in user.get("/enrolments").json()["items"]]


def test_free_course_enrols_the_student(factory, student):
    course = factory.create_course()
    request_enrolment(student, course)
    assert student.get(f"/courses/{course.id}").json()["isEnrolled"] is True


def test_repeated_enrolment_makes_one(factory, student):
    course = factory.create_course()
    request_enrolment(student, course)
    assert request_enrolment(student, course).status_code == 200
    assert list_enrolled_ids(student) == [course.id]


def test_paid_course_requires_payment(factory, student):
    assert_error(
        request_enrolment(student, factory.create_course(price_minor=1)), 403, "payment_required"
    )


def test_unpublished_course_cannot_be_joined(factory, student):
    assert_error(
        request_enrolment(student, factory.create_course(published=False)), 404, "course_not_found"
    )


def test_unpublished_course_is_hidden_from_others(factory, student):
    course = factory.create_course(published=False)
    assert_error(student.get(f"/courses/{course.id}"), 404, "course_not_found")


def test_enrolled_student_keeps_an_unpublished_priced_course(factory):
    course = factory.create_course(published=False, price_minor=5000)
    student = factory.create_enrolled_student(course)
    assert student.get(f"/courses/{course.id}").json()["isEnrolled"] is True


def test_staff_see_their_unpublished_course(factory):
    course = factory.create_course(published=False)
    assert factory.create_staff(course).get(f"/courses/{course.id}").json()["isStaff"] is True


def test_list_omits_the_courses_of_other_students(factory, student):
    factory.create_enrolled_student(factory.create_course())
    assert list_enrolled_ids(student) == []


def test_detail_lists_ready_lectures_in_order(factory, student):
    course = factory.create_course()
    second = factory.create_lecture(course, order=2)
    first = factory.create_lecture(course, order=1)
    factory.create_lecture(course, order=3, media_id=None)
    lectures = student.get(f"/courses/{course.id}").json()["lectures"]
    assert [lecture["id"] for lecture in lectures] == [first.id, second.id]
