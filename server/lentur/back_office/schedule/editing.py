"""The pages that edit or move classes, and assign a substitute."""

from collections.abc import Callable, Mapping
from dataclasses import asdict
from typing import Any

from fastapi import APIRouter, Response

from lentur.back_office.fields import build_enum_choices
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.labels import CLASS_TYPE_LABELS
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.schedule.confirmation import submit_change
from lentur.back_office.schedule.error_texts import CLASS_ERROR_TEXTS
from lentur.back_office.schedule.forms import EditClassForm, SubstituteForm, build_scope_labels
from lentur.back_office.schedule.summary import summarize_class
from lentur.back_office.schedule.week import build_week_url
from lentur.formatting import format_day, format_rupiah
from lentur.schedule.service import get_class
from lentur.schemas import Identifier
from lentur.timetable.availability import list_assignable_trainers
from lentur.timetable.drafts import ClassDraft, build_draft
from lentur.timetable.editing import assign_substitute, edit_classes, find_changed_values
from lentur.timetable.locking import list_series_rules

router = APIRouter()


@router.api_route("/classes/{class_id}/edit", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def edit_class(page: AdminPage, class_id: Identifier) -> Response:
    class_session = await get_class(page.session, class_id)
    studio, current_draft = class_session.studio, build_draft(class_session)
    trainers = list(await list_assignable_trainers(page.session, studio.id))
    if class_session.trainer not in trainers:
        trainers.append(class_session.trainer)
    rules = await list_series_rules(page.session, class_session.rule_id)
    form = await page.load_form(EditClassForm, **asdict(current_draft))
    form.set_trainers(trainers)
    form.scope.choices = build_enum_choices(build_scope_labels(class_session, rules))

    async def save_edit() -> Response:
        draft, client_count = form.build_draft(), form.confirmed_client_count.data
        await edit_classes(page.session, class_id, draft, form.scope.data, client_count)
        return page.redirect(build_week_url(studio, draft.day), f"{draft.title} is saved.")

    trainer_names = {trainer.id: trainer.name for trainer in trainers}
    return await submit_change(
        page,
        form,
        save_edit,
        CLASS_ERROR_TEXTS,
        "schedule/edit_class.html",
        summary=summarize_class(class_session),
        studio=class_session.studio,
        rules=rules,
        list_changes=lambda: list_changes(form, current_draft, trainer_names),
    )


def list_changes(
    form: EditClassForm, current_draft: ClassDraft, trainer_names: Mapping[str, str]
) -> list[tuple[str, str, str]]:
    """Return the label, current text and new text of each field that the valid `form` changes."""
    formatters: dict[str, Callable[[Any], str]] = {
        "trainer_id": trainer_names.__getitem__,
        "type": CLASS_TYPE_LABELS.__getitem__,
        "price": format_rupiah,
        "day": format_day,
        "start_time": "{:%H:%M}".format,
    }
    changes = []
    for name, value in find_changed_values(current_draft, form.build_draft()).items():
        format_value = formatters.get(name, str)
        current_text = format_value(getattr(current_draft, name))
        changes.append((str(form[name].label.text), current_text, format_value(value)))
    return changes


@router.api_route("/classes/{class_id}/substitute", methods=FORM_METHODS)
async def choose_substitute(page: AdminPage, class_id: Identifier) -> Response:
    class_session = await get_class(page.session, class_id)
    trainers = [
        trainer
        for trainer in await list_assignable_trainers(page.session, class_session.studio_id)
        # The trainer of a suspended class may have become free.
        if trainer.id != class_session.trainer_id or class_session.is_suspended
    ]
    form = await page.load_form(SubstituteForm)
    form.set_trainers(trainers)

    async def save_substitute() -> Response:
        client_count = form.confirmed_client_count.data
        await assign_substitute(page.session, class_id, form.trainer_id.data, client_count)
        return page.redirect(
            build_week_url(class_session.studio, class_session.local_date),
            f"{class_session.trainer.name} now teaches {class_session.title} on "
            f"{format_day(class_session.local_date)}.",
        )

    return await submit_change(
        page,
        form,
        save_substitute,
        CLASS_ERROR_TEXTS,
        "schedule/substitute.html",
        summary=summarize_class(class_session),
        studio=class_session.studio,
        trainer_names={trainer.id: trainer.name for trainer in trainers},
    )
