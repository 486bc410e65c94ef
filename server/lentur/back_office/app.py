from fastapi import FastAPI

from lentur.runtime import Runtime


def create_back_office(runtime: Runtime) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.runtime = runtime
    return app
