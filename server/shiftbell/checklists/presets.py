import tomllib
from importlib.resources import files

from shiftbell.checklists.template_schemas import ChecklistPreset

PRESET_TABLES = tomllib.loads(files(__package__).joinpath("presets.toml").read_text("utf-8"))


def list_presets() -> list[ChecklistPreset]:
    """Return the ready-made templates. Their item ids are new on every call."""
    return [ChecklistPreset(key=key, **table) for key, table in PRESET_TABLES.items()]
