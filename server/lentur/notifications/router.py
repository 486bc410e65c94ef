from lentur.delivery.router import router

__all__ = ["router"]
