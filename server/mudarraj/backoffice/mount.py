from fastapi import FastAPI

from mudarraj.core.context import Context


def mount_backoffice(app: FastAPI, context: Context) -> None:
    pass
